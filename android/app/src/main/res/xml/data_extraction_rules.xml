<?xml version="1.0" encoding="utf-8"?>
<!-- Everything is backed up but the armed alarms, which belong to this phone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="notifee_core_database" />
        <exclude domain="database" path="notifee_core_database-shm" />
        <exclude domain="database" path="notifee_core_database-wal" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="notifee_core_database" />
        <exclude domain="database" path="notifee_core_database-shm" />
        <exclude domain="database" path="notifee_core_database-wal" />
    </device-transfer>
</data-extraction-rules>
