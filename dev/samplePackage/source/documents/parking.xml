<?xml version="1.0" encoding="UTF-8"?>
<document id="parking" tab="CKL" category="Arrival" title="Parking">
  <action><challenge>Chocks</challenge><response>IN PLACE</response></action>
  <action><challenge>Engine masters</challenge><response>OFF</response></action>
  <action><challenge>Slides</challenge><response>DISARMED</response></action>
  <action><challenge>Fuel pumps</challenge><response>OFF</response></action>
</document>
