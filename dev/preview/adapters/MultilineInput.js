import {StyleSheet, Text, TextInput, View} from 'react-native';

// It gives an empty last line its height.
const ZERO_WIDTH_SPACE = '\u200B';

/** A textarea neither grows nor styles parts of its text, so a Text below it does both. */
const MultilineInput = ({segments, highlightStyle, style, ...inputProps}) => (
  <View>
    <Text aria-hidden style={style}>
      {segments.map(({text, isHighlighted}, index) => (
        <Text key={index} style={isHighlighted && highlightStyle}>
          {text}
        </Text>
      ))}
      {ZERO_WIDTH_SPACE}
    </Text>
    <TextInput
      multiline
      value={segments.map(({text}) => text).join('')}
      style={[
        style,
        StyleSheet.absoluteFill,
        styles.input,
        {caretColor: StyleSheet.flatten(style).color},
      ]}
      {...inputProps}
    />
  </View>
);

const styles = StyleSheet.create({
  input: {color: 'transparent'},
});

export default MultilineInput;
