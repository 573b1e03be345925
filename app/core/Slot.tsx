import type { ComponentType, ReactNode } from 'react';
import { useFeatureParts, type AppFeature } from './feature';

/** The parts that are components, whose names start with a capital. */
type SlotName = Extract<keyof AppFeature, Capitalize<string>>;
type PropsOf<Name extends SlotName> = NonNullable<AppFeature[Name]> extends ComponentType<infer Props> ? Props : never;
type SlotProps = { [Name in SlotName]: { name: Name } & PropsOf<Name> }[SlotName];

/** Draws what every feature has put in a slot, one after another. */
export function Slot({ name, ...props }: SlotProps) {
  const parts = useFeatureParts(name) as ComponentType<object>[];
  return parts.map((Part, index) => <Part key={index} {...props} />);
}

/** For a slot whose parts wrap, or stand in for, what the screen would draw without them. */
export function WrappingSlot<Name extends SlotName>({
  name,
  children,
  ...props
}: { name: Name; children: ReactNode } & Omit<PropsOf<Name>, 'children'>) {
  const parts = useFeatureParts(name) as unknown as ComponentType<{ children: ReactNode }>[];
  return parts.reduce((inner, Part) => <Part {...props}>{inner}</Part>, children);
}
