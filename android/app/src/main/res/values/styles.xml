<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/brand</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/screen_background</item>
        <item name="android:statusBarColor">@color/screen_background</item>
        <item name="android:windowBackground">@color/screen_background</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <!-- Shows the mark until React Native draws over it. -->
    <style name="AppTheme.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/screen_background</item>
    </style>
</resources>
