export const createActionXml = (challenge, response = 'SET') =>
  `<action><challenge>${challenge}</challenge><response>${response}</response></action>`;

export const createChecklistXml = (content) =>
  `<document id="checklist" tab="CKL" title="Before start">${content}</document>`;

export const createEvacuationXml = (content) =>
  `<document id="evacuation" tab="EMR" emergencyType="evacuation" title="EVACUATION">${content}</document>`;

export const TRIM_XML = `<trim><trimTable>
  <row cgPercent="20" thsDeg="2.0"/><row cgPercent="40" thsDeg="-2.0"/>
</trimTable></trim>`;
