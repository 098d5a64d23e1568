<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen, on which Android 12 and later draw the app's icon. -->
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/ground_is_light</item>
        <!-- Date and time dialogs, text cursors and selection handles. -->
        <item name="colorPrimary">@color/accent</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

</resources>
