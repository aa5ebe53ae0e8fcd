<resources>
    <string name="app_name">Equestrian Training Planner</string>
</resources>
