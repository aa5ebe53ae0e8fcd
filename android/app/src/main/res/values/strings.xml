<resources>
    <string name="app_name">EquestrianTrainingPlanner</string>
</resources>
