<!-- The shapes of assets/app-icon.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M34,64.5 C42,64.5 44,45.5 54,45.5 C64,45.5 66,64.5 74,64.5"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4.2" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M29.2,64.5 a4.8,4.8 0 1,0 9.6,0 a4.8,4.8 0 1,0 -9.6,0 Z M69.2,64.5 a4.8,4.8 0 1,0 9.6,0 a4.8,4.8 0 1,0 -9.6,0 Z" />
    <path
        android:fillColor="#F6B94A"
        android:pathData="M46,45.5 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0 Z" />
</vector>
