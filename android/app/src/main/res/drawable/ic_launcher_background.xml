<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:startColor="#263A2D" android:endColor="@color/page" />
</shape>
