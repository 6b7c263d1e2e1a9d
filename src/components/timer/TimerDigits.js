import { secondsInHour } from 'date-fns/constants';
import { useElapsedSec } from '../../hooks/useTimer';
import { Text } from '../../ui/Text';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { formatStopwatch } from '../../utils/formatNumbers';

/** The elapsed time on a hero surface. `hoursFontSize` applies once the time includes hours. */
export function TimerDigits({ timer, fontSize, hoursFontSize = fontSize, ...props }) {
  const elapsedSec = useElapsedSec(timer);
  return (
    <Text
      weight="extrabold"
      color="onHero"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={{
        fontSize: elapsedSec < secondsInHour ? fontSize : hoursFontSize,
        lineHeight: Math.round(fontSize * 1.25),
        fontVariant: ['tabular-nums'],
        opacity: timer.state === 'running' ? 1 : 0.7,
      }}
      {...props}
    >
      {formatStopwatch(elapsedSec)}
    </Text>
  );
}
