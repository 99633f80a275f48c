/** Whether `oatC` meets every bound of a row, band or cell limit. An absent or null bound is open. */
export const isOatInBand = (oatC, { oatBelowC, oatMaxC, oatMinC, oatAboveC }) =>
  oatC < (oatBelowC ?? Infinity) &&
  oatC <= (oatMaxC ?? Infinity) &&
  oatC >= (oatMinC ?? -Infinity) &&
  oatC > (oatAboveC ?? -Infinity);
