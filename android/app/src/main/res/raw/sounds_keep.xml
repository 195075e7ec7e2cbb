<?xml version="1.0" encoding="utf-8"?>
<!-- Sounds are looked up by name. React Native generates raw/keep.xml, so that name is taken. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*" />
