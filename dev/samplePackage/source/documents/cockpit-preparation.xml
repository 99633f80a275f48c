<?xml version="1.0" encoding="UTF-8"?>
<document id="cockpit-preparation" tab="CKL" category="Departure" title="Cockpit preparation">
  <action><challenge>Gear pins and covers</challenge><response>REMOVED</response></action>
  <action><challenge>Oxygen masks</challenge><response>TESTED</response></action>
  <action><challenge>Fuel quantity</challenge><response>CHECKED</response></action>
  <action><challenge>Altimeters</challenge><response>QNH SET</response></action>
  <note>Fictional sample. Not for flight.</note>
</document>
