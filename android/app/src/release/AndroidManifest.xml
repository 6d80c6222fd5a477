<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Only debug builds connect, to Metro. The Play Store's process does billing's networking. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
