import {useConfig} from '../../context/RuntimeContext';
import EmbeddedWeb from './components/EmbeddedWeb';

const OfficeScreen = () => {
  const {officeUrl} = useConfig();
  return <EmbeddedWeb homeUrl={officeUrl} restartsWhenStale />;
};

export default OfficeScreen;
