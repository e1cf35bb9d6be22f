import { Text } from '../ui/index.js';

/** A large name with a lighter age. */
export function MemberName({ member: { displayName, age }, variant = 'title', tone, ...props }) {
  return (
    <Text variant={variant} tone={tone} aria-level={2} {...props}>
      {displayName}
      {age !== null && (
        <Text
          variant={variant}
          role={undefined}
          aria-level={undefined}
          weight="regular"
          tone={tone}
        >
          {` ${age}`}
        </Text>
      )}
    </Text>
  );
}
