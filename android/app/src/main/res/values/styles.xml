<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- AppCompat's own drawable can crash React Native's TextInput. Paper draws the outline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_sun</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>

    <style name="UnlockTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:windowBackground">@color/night_sky</item>
        <item name="android:statusBarColor">@color/night_sky</item>
        <item name="android:navigationBarColor">@color/night_sky</item>
    </style>

    <style name="TimePickerTheme" parent="SpinnerTimePickerDialogBase">
        <item name="colorAccent">@color/primary</item>
        <item name="colorControlNormal">@color/primary</item>
        <item name="android:textColorPrimary">@color/on_surface</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
    </style>

    <!-- Overrides the style of this name in @react-native-community/datetimepicker. -->
    <style name="SpinnerTimePickerDialog" parent="TimePickerTheme" />
</resources>
