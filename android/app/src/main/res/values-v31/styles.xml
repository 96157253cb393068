<resources>
  <style name="AppTheme.Launch">
    <item name="android:windowSplashScreenBackground">@color/page</item>
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_mark</item>
  </style>
</resources>
