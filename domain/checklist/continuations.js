import { findLinkTarget } from '../qrh/applicability.js';
import { groupSpansByLink, joinSpans } from '../qrh/documentContent.js';
import { getConditionStatus, isProcedure } from './documentItems.js';

// Outside a branch, a sentence that ends with a link is as likely to be a "See also".
function findContinuationLink({ content }, isInBranch) {
  const groups = groupSpansByLink(content).filter(({ spans }) => joinSpans(spans) !== '.');
  const link = groups.find(({ documentIds }) => documentIds);
  return link === groups.at(-1) && (isInBranch || groups.length === 1) ? link : undefined;
}

function listContinuationLinks(blocks, answers, isInBranch) {
  return blocks.flatMap((block) => {
    if (block.type === 'text') return findContinuationLink(block, isInBranch) ?? [];
    const isCondition = block.type === 'condition';
    if (!block.blocks || block.type === 'deferred') return [];
    if (isCondition && getConditionStatus(block, answers) !== 'yes') return [];
    return listContinuationLinks(block.blocks, answers, isInBranch || isCondition);
  });
}

/**
 * Lists the ids of the procedures that `procedure` continues with: those that a paragraph links to
 * by itself or, below a Yes, at its end.
 */
export const listContinuationIds = (procedure, answers, summaries) =>
  listContinuationLinks(procedure.blocks, answers, false)
    .flatMap(({ documentIds }) => findLinkTarget(documentIds, summaries) ?? [])
    .filter(isProcedure)
    .map(({ id }) => id);
