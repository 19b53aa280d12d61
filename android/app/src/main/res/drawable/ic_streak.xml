<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="14dp"
  android:height="14dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path
    android:fillColor="@color/food"
    android:pathData="M50,6 c4,20 32,32 32,56 a32,32 0 0,1 -64,0 c0,-9 4,-17 10,-23 c1,7 5,11 10,12 c-4,-16 0,-33 12,-45 z" />
</vector>
