<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. data_extraction_rules.xml has the same rules for later versions. -->
<full-backup-content>
  <include domain="file" path="recordings" />
  <include domain="file" path="unsent-images" />
  <include domain="database" path="." />
</full-backup-content>
