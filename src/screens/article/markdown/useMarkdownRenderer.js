import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {useConfig} from '../../../context/RuntimeContext';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {selectFontSize} from '../../../store/settingsSlice';
import {resolveMediaUrl} from '../../../utils/urls';
import {createMarkdownRenderer} from './createMarkdownRenderer';

export const useMarkdownRenderer = () => {
  const {colors} = useTheme();
  const {apiUrl} = useConfig();
  const openLink = useOpenLink();
  const fontSize = useSelector(selectFontSize);

  return useMemo(
    () =>
      createMarkdownRenderer({
        colors,
        fontSize,
        onLinkPress: url => openLink(resolveMediaUrl(apiUrl, url)),
      }),
    [colors, fontSize, openLink, apiUrl],
  );
};
