<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only a debug build needs the network, to reach Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
