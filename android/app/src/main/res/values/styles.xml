<resources>
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorAccent">@color/mint</item>
    <item name="android:windowBackground">@color/page</item>
    <!-- Fields draw their own frame, and AppCompat's underline can crash a TextInput. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="editTextBackground">@android:color/transparent</item>
  </style>

  <style name="AppTheme.Launch">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>
</resources>
