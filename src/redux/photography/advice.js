const GENERAL_ADVICE = {
  bw: [
    { overSec: 100, advice: { kind: 'pull', pullPct: 20 } },
    { overSec: 10, advice: { kind: 'pull', pullPct: 10 } },
  ],
  color_neg: [{ overSec: 30, advice: { kind: 'colorShift' } }],
  slide: [{ overSec: 8, advice: { kind: 'ccFilter' } }],
};

// Makers key their rows on the time before correction.
const rowReached = (rows = [], adjustedSec) =>
  rows.filter(row => row.meteredSec <= adjustedSec).pop();

const pullAdvice = (kind, pullPct) => (pullPct ? { kind, pullPct } : { kind: `${kind}None` });

// These makers' slide-film corrections include the filter's loss, which must not be added again.
const includesFilterLoss = ({ type, model, maker }) =>
  type === 'slide' && model === 'lut' && ['Fujifilm', 'Kodak'].includes(maker);

function makerAdvice(stock, adjustedSec) {
  const maker = stock.adviceMaker ?? stock.maker;
  const filterKind = includesFilterLoss(stock) ? 'makerFilterIncluded' : 'makerFilter';
  const development = rowReached(stock.development, adjustedSec);
  const filterRow = rowReached(stock.ccFilters, adjustedSec);
  return [
    development && { ...pullAdvice('makerPull', -development.changePct), maker },
    filterRow && { kind: filterKind, filter: filterRow.filter, maker },
  ];
}

function generalAdvice(stock, correctedSec) {
  // Chromogenic, reversal and instant films are not pulled in the usual way.
  if (stock.type === 'bw' && stock.process) return undefined;
  return GENERAL_ADVICE[stock.type].find(({ overSec }) => correctedSec > overSec)?.advice;
}

export function adviceFor(stock, { adjustedSec, correctedSec }) {
  const general = generalAdvice(stock, correctedSec);
  if (!stock.advice) return [...makerAdvice(stock, adjustedSec), general].filter(Boolean);
  const { pullPct, colorNote } = stock.advice;
  const isLong = Boolean(general) || correctedSec > adjustedSec;
  return [
    general && pullPct !== null && pullAdvice('ownPull', pullPct),
    isLong && colorNote && { kind: 'ownNote', note: colorNote },
  ].filter(Boolean);
}
