import { useLocale } from '../../contexts/locale/LocaleContext';
import { coveredUpTo } from '../../redux/photography';
import { Note } from '../Note';

const GRAVEST_FIRST = ['capped', 'notRecommended', 'noData', 'outsideData', 'estimate'];

/** The codes to show for a result, gravest first. A film with no curve always has one. */
function remarksOn({ film, warnings }) {
  const codes = GRAVEST_FIRST.filter(code => warnings.includes(code));
  return film.model === 'none' && !codes.length ? ['noCorrection'] : codes;
}

const remarkTone = code => (code === 'noCorrection' ? 'faint' : 'caution');

/** `brief` gives each a single line. */
export function Warnings({ result, brief = false }) {
  const { t, format } = useLocale();
  const { film, uncappedSec } = result;
  const timeFor = {
    capped: () => uncappedSec,
    notRecommended: () => film.notRecommendedBeyondSec,
    outsideData: () => coveredUpTo(film),
    noData: () => coveredUpTo(film),
  };
  return remarksOn(result).map(code => (
    <Note
      key={code}
      tone={remarkTone(code)}
      inBar={brief}
      text={t(
        `${brief ? 'warningBrief' : 'warning'}.${code}`,
        timeFor[code] && { time: format.duration(timeFor[code]()) },
      )}
    />
  ));
}
