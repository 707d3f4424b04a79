<resources>
    <color name="primary">#60A5FA</color>
    <color name="background">#0F172A</color>
</resources>
