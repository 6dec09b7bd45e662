import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {useSearch} from '../../hooks/useSearch';
import {selectLanguage} from '../../store/settingsSlice';

/** The search, the Saved filter and the topic, with the browser that selects it. */
export const useNewsFilters = () => {
  const lang = useSelector(selectLanguage);
  const search = useSearch();
  const [isSavedOnly, setIsSavedOnly] = useState(false);
  // A topic is a label in one language, so it applies only in that one.
  const [topicsByLang, setTopicsByLang] = useState({});
  const [isSearchActive, setIsSearchActive] = useState(false);

  useEffect(() => {
    if (!isSearchActive) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      setIsSearchActive(false);
      // Android's Back hides the keyboard and leaves the field focused.
      Keyboard.dismiss();
    });
    return () => subscription.remove();
  }, [isSearchActive]);

  const closeTopicBrowser = () => {
    setIsSearchActive(false);
    Keyboard.dismiss();
  };

  return {
    search,
    isSavedOnly,
    selectedTopic: topicsByLang[lang],
    isBrowsingTopics: isSearchActive && search.text === '',
    closeTopicBrowser,
    // A hardware keyboard takes the focus from the empty field to reach a topic.
    handleSearchFocusChange: hasFocus =>
      setIsSearchActive(
        isActive => hasFocus || (isActive && search.text === ''),
      ),
    toggleSavedOnly: () => {
      setIsSavedOnly(!isSavedOnly);
      closeTopicBrowser();
    },
    selectTopic: topic => {
      setTopicsByLang({[lang]: topic});
      closeTopicBrowser();
    },
    removeTopic: () => setTopicsByLang({}),
    removeFilters: () => {
      setIsSavedOnly(false);
      setTopicsByLang({});
    },
  };
};
