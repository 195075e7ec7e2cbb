<!-- These values follow src/theme. -->
<resources>
    <color name="background">#F6F4FD</color>
    <color name="surface">#FFFFFF</color>
    <color name="on_surface">#191738</color>
    <color name="primary">#4B3FC4</color>

    <!-- The same in light and dark. -->
    <color name="accent">#FFB84D</color>
    <color name="on_accent">#2B1700</color>
    <color name="night_sky">#12112B</color>
    <color name="on_night_sky">#F2F0FF</color>
    <color name="notification">#4B3FC4</color>
</resources>
