<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="colorAccent">@color/accent</item>
        <item name="colorPrimaryDark">@color/launch_background</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
