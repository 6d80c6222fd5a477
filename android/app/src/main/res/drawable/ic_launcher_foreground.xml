<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon/app.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M35,38 H73 A6,6 0 0 1 79,44 V64 A6,6 0 0 1 73,70 H35 A6,6 0 0 1 29,64 V44 A6,6 0 0 1 35,38 Z M43.5,46.5 H64.5 A2.5,2.5 0 0 1 64.5,51.5 H43.5 A2.5,2.5 0 0 1 43.5,46.5 Z M43.5,56.5 H56.5 A2.5,2.5 0 0 1 56.5,61.5 H43.5 A2.5,2.5 0 0 1 43.5,56.5 Z M33,54 A1.6,1.6 0 0 1 36.2,54 A1.6,1.6 0 0 1 33,54 Z M71.8,54 A1.6,1.6 0 0 1 75,54 A1.6,1.6 0 0 1 71.8,54 Z" />
</vector>
