import {Text, TextInput} from 'react-native';

/**
 * A field that grows with its text, and draws the highlighted parts of it in
 * `highlightStyle`. Together, `segments` are its value.
 *
 * @param {{segments: {text: string, isHighlighted: boolean}[]}} props
 */
const MultilineInput = ({segments, highlightStyle, ...inputProps}) => (
  <TextInput multiline scrollEnabled={false} {...inputProps}>
    <Text>
      {segments.map(({text, isHighlighted}, index) => (
        <Text key={index} style={isHighlighted && highlightStyle}>
          {text}
        </Text>
      ))}
    </Text>
  </TextInput>
);

export default MultilineInput;
