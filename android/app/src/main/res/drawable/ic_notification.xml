<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="62" android:viewportHeight="62">
  <group android:translateX="-23" android:translateY="-23">
    <path android:fillColor="#FFFFFF" android:pathData="M45,57 h18 a1,1 0 0 1 1,1 v5 a1,1 0 0 1 -1,1 h-18 a1,1 0 0 1 -1,-1 v-5 a1,1 0 0 1 1,-1z" />
    <path android:fillColor="#FFFFFF" android:pathData="M28,50 h1 a3,3 0 0 1 3,3 v15 a3,3 0 0 1 -3,3 h-1 a3,3 0 0 1 -3,-3 v-15 a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M79,50 h1 a3,3 0 0 1 3,3 v15 a3,3 0 0 1 -3,3 h-1 a3,3 0 0 1 -3,-3 v-15 a3,3 0 0 1 3,-3z" />
    <path android:fillColor="#FFFFFF" android:pathData="M39,44.5 h3 a5,5 0 0 1 5,5 v22 a5,5 0 0 1 -5,5 h-3 a5,5 0 0 1 -5,-5 v-22 a5,5 0 0 1 5,-5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M66,44.5 h3 a5,5 0 0 1 5,5 v22 a5,5 0 0 1 -5,5 h-3 a5,5 0 0 1 -5,-5 v-22 a5,5 0 0 1 5,-5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M40.5,29 h0 a6.5,6.5 0 0 1 6.5,6.5 v0 a6.5,6.5 0 0 1 -6.5,6.5 h0 a6.5,6.5 0 0 1 -6.5,-6.5 v0 a6.5,6.5 0 0 1 6.5,-6.5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M67.5,29 h0 a6.5,6.5 0 0 1 6.5,6.5 v0 a6.5,6.5 0 0 1 -6.5,6.5 h0 a6.5,6.5 0 0 1 -6.5,-6.5 v0 a6.5,6.5 0 0 1 6.5,-6.5z" />
  </group>
</vector>
