<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Whatever is not included is excluded. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
