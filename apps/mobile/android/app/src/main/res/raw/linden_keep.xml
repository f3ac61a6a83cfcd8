<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript names these resources at run time, so the resource shrinker sees no reference. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />
