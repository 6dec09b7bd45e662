import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {buildArchStyle} from '../../../../utils/buildArchStyle';
import {useCard} from '../CardContext';
import {MARGIN} from '../cardTokens';
import {formatEventSchedule} from '../formatEventSchedule';
import CardBox from '../parts/CardBox';
import IconLine from '../parts/IconLine';
import CardText from '../text/CardText';

const LAYOUTS = {
  square: {
    arch: buildArchStyle(130, 160, 20),
    gap: 28,
    month: {fontSize: 23, lineHeight: 30},
    day: {fontSize: 69, lineHeight: 80},
    date: {fontSize: 34, lineHeight: 44, maxHeight: 62},
    line: {
      fontSize: 30,
      lineHeight: 38,
      iconSize: 32,
      minHeight: 48,
      maxHeight: 64,
    },
  },
  portrait: {
    arch: buildArchStyle(168, 208, 24),
    gap: 36,
    month: {fontSize: 30, lineHeight: 40},
    day: {fontSize: 89, lineHeight: 106},
    date: {fontSize: 42, lineHeight: 54, maxHeight: 76},
    line: {
      fontSize: 38,
      lineHeight: 48,
      iconSize: 40,
      minHeight: 58,
      maxHeight: 96,
    },
  },
};

/** The date arch beside the date, the time and the location of the card's event. */
const EventDetails = ({top, width}) => {
  const {card, t} = useCard();
  const {event, lang} = card;
  const {arch, gap, ...layout} = LAYOUTS[card.format];
  const schedule = useMemo(
    () => formatEventSchedule(event, {t, lang}),
    [event, t, lang],
  );
  const archTextProps = {
    color: 'background',
    isCentered: true,
    width: arch.width - 16,
  };
  const textWidth = width - arch.width - gap;
  const lineProps = {variant: 'body', width: textWidth, ...layout.line};

  return (
    <CardBox
      frame={{left: MARGIN, top, height: arch.height}}
      style={[styles.details, {gap}]}>
      <CardBox fill="accent" style={[arch, styles.arch]}>
        <CardText
          text={schedule.month}
          variant="role"
          {...archTextProps}
          {...layout.month}
        />
        <CardText
          text={schedule.day}
          variant="name"
          {...archTextProps}
          {...layout.day}
        />
      </CardBox>
      <CardBox>
        <CardText
          text={schedule.date}
          variant="label"
          width={textWidth}
          {...layout.date}
        />
        <IconLine icon="clock-outline" text={schedule.time} {...lineProps} />
        <IconLine
          icon={event.location ? 'map-marker-outline' : 'video-outline'}
          text={event.location ?? t('calendar.online')}
          {...lineProps}
        />
      </CardBox>
    </CardBox>
  );
};

const styles = StyleSheet.create({
  details: {flexDirection: 'row', alignItems: 'center'},
  arch: {justifyContent: 'flex-end', paddingBottom: 14},
});

export default EventDetails;
