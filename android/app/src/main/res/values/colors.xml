<resources>
    <color name="primary">#5B2A4A</color>
    <color name="background">#FAF8F6</color>
    <color name="surface">#FFFFFF</color>
    <color name="ic_launcher_background">#5B2A4A</color>
</resources>
