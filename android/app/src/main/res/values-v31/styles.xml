<resources>
    <!-- From Android 12, the system draws the launcher icon first. launch_screen matches its size. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
