<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:angle="315"
    android:endColor="@color/logo_end"
    android:startColor="@color/logo_start" />
</shape>
