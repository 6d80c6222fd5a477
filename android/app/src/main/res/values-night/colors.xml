<resources>
    <color name="primary">#E2B5D0</color>
    <color name="background">#0F0F12</color>
    <color name="surface">#1A1A1E</color>
</resources>
