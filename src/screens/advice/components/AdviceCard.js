import QuestionCard from '../../../components/QuestionCard';
import {useDateFormatter} from '../../../hooks/useDateFormatter';

/** @param {{entry: import('../../../services/api/types').AdviceEntry}} props */
const AdviceCard = ({entry, isExpanded, onToggle}) => {
  const {formatDate} = useDateFormatter();
  return (
    <QuestionCard
      question={entry.question}
      detail={formatDate(entry.publishedAt)}
      answer={entry.answer}
      isExpanded={isExpanded}
      onToggle={onToggle}
    />
  );
};

export default AdviceCard;
