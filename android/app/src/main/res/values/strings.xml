<resources>
  <string name="app_name">Liftkin</string>
</resources>
