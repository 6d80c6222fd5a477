<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon/notification.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M4,5 H20 A3,3 0 0 1 23,8 V16 A3,3 0 0 1 20,19 H4 A3,3 0 0 1 1,16 V8 A3,3 0 0 1 4,5 Z M6,9 H18 A1,1 0 0 1 18,11 H6 A1,1 0 0 1 6,9 Z M6,13 H13 A1,1 0 0 1 13,15 H6 A1,1 0 0 1 6,13 Z" />
</vector>
