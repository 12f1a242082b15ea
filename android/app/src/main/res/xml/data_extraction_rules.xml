<?xml version="1.0" encoding="utf-8"?>
<!--
  Only unsent files and AsyncStorage's database, which holds upload records and unsent edits,
  are backed up. That leaves out cache/, the session and the per-install tokens.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="recordings" />
    <include domain="file" path="unsent-images" />
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="recordings" />
    <include domain="file" path="unsent-images" />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
