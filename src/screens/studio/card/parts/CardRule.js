import CardBox from './CardBox';

const CardRule = frame => (
  <CardBox fill="border" frame={{...frame, height: 2}} />
);

export default CardRule;
