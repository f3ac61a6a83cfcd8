<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. An include rule excludes everything else, so cloud backup gets nothing. -->
<full-backup-content>
    <include domain="file" path="database" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
