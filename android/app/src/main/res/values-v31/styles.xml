<resources>
    <!-- From Android 12, the system draws a splash screen before the window background shows. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>
</resources>
