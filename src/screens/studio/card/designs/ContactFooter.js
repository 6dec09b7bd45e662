import {StyleSheet} from 'react-native';
import {useCard} from '../CardContext';
import {formatLink} from '../cardLink';
import {FOOTER_HEIGHT, FOOTER_TOPS, MARGIN} from '../cardTokens';
import CardBox from '../parts/CardBox';
import IconLine from '../parts/IconLine';
import CardText from '../text/CardText';

const WIDTH = 555;

/** The message above the member's link, phone and email. */
const ContactFooter = () => {
  const {card, t} = useCard();
  const {member} = card;
  const contacts = [
    {icon: 'web', text: formatLink(card.link)},
    {icon: 'phone-outline', text: member?.phone},
    {icon: 'email-outline', text: member?.email},
  ].filter(({text}) => text);

  return (
    <CardBox
      frame={{left: MARGIN, top: FOOTER_TOPS[card.format]}}
      style={styles.footer}>
      <CardText
        text={card.message}
        variant="message"
        fontSize={32}
        lineHeight={42}
        width={WIDTH}
        maxHeight={126}
      />
      <CardBox style={styles.contacts}>
        <CardText
          text={
            member
              ? `${t('card.memberRole')} · ${member.id}`
              : t('card.catalog')
          }
          variant="role"
          width={WIDTH}
        />
        <CardBox>
          {contacts.map(contact => (
            <IconLine
              key={contact.icon}
              {...contact}
              variant="contact"
              iconSize={32}
              width={WIDTH}
              minHeight={48}
            />
          ))}
        </CardBox>
      </CardBox>
    </CardBox>
  );
};

const styles = StyleSheet.create({
  footer: {
    justifyContent: 'space-between',
    width: WIDTH,
    height: FOOTER_HEIGHT,
  },
  contacts: {gap: 8},
});

export default ContactFooter;
