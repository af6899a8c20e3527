import { Chip } from "./Chip";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** One of several `options`, each named by `wordOf`. */
export function Choice({ label, options, wordOf = String, value, onChange, kind, grow, testID }) {
  return (
    <Stack gap="xs" role="radiogroup" aria-label={label} testID={testID}>
      {label && (
        <Text kind="label" tone="secondary">
          {label}
        </Text>
      )}
      <Inline wrap gap="xs">
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            kind={kind}
            grow={grow}
            label={wordOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
