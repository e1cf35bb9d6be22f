import { Text } from '../ui/index.js';

/** A large name with a lighter age. */
export function MemberName({ member: { displayName, age }, tone, ...props }) {
  return (
    <Text variant="title" tone={tone} aria-level={2} {...props}>
      {displayName}
      {age !== null && (
        <Text variant="title" role={undefined} aria-level={undefined} weight="regular" tone={tone}>
          {` ${age}`}
        </Text>
      )}
    </Text>
  );
}
