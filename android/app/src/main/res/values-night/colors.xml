<resources>
    <color name="background">#12112B</color>
    <color name="surface">#1E1C40</color>
    <color name="on_surface">#F2F0FF</color>
    <color name="primary">#C3BCFF</color>
</resources>
