<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier; see data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="database" path="notifee_core_database" />
    <exclude domain="database" path="notifee_core_database-shm" />
    <exclude domain="database" path="notifee_core_database-wal" />
</full-backup-content>
