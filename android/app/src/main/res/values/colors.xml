<resources>
    <color name="accent">#274DD3</color>
    <color name="ground">#F5F5F5</color>
</resources>
