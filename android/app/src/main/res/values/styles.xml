<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- The window background is the launch screen: it shows until the first screen covers it. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
