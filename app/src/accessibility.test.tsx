import { getScenario } from '@rankshape/dev/scenarios/allScenarios';
import { renderApp } from '@rankshape/dev/testing/renderApp';
import { pressButtons } from '@rankshape/dev/testing/screenActions';
import { createTestServices } from '@rankshape/dev/testing/testServices';
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** A pressable view has a responder handler. A text input is a control too. */
function isControl(element) {
  if (typeof element.type !== 'string' || isHiddenFromAccessibility(element)) return false;
  const { onStartShouldSetResponder, onAccessibilityAction } = element.props;
  return element.type === 'TextInput' || Boolean(onStartShouldSetResponder ?? onAccessibilityAction);
}

test.each([
  ['empty', []],
  ['evaluations', []],
  ['evaluations', ['New evaluation']],
  ['detail-100', []],
  ['detail', ['Edit evaluation']],
  ['detail', ['Edit evaluation', 'Delete evaluation']],
  ['detail', ['Edit evaluation', /^Edit rubric/]],
  ['detail', ['Add list']],
  ['detail', ['Export card']],
  ['detail', ['Share']],
  ['detail', ['Share', 'Create link']],
  ['leaderboard', []],
  ['leaderboard', ['Compare']],
  ['leaderboard', ['Compare', /^Change Old Bakery/]],
  ['leaderboard', ['Adjust weights']],
  ['tiers', []],
  ['editor', []],
  ['editor-new', []],
  ['rubrics', []],
  ['rubrics', [/^Films/]],
  ['group', []],
  ['group', [/^4 votes/]],
  ['settings', []],
  ['settings', [/^Delete all data/]],
])(
  'every control has a role and a name in scenario %s after pressing %p',
  async (scenarioName, buttonNames) => {
    const { records, routes, services } = getScenario(scenarioName);
    await renderApp({ services: { ...createTestServices(records), ...services }, routes });
    await pressButtons(...buttonNames);

    const controls = screen.UNSAFE_root.findAll(isControl);
    const namedControls = [
      ...screen.getAllByRole(/^(button|tab|radio|checkbox|switch|adjustable)$/, { name: /\w/ }),
      ...screen.getAllByLabelText(/\w/).filter((element) => element.type === 'TextInput'),
    ];

    expect(controls).not.toHaveLength(0);
    expect(
      controls
        .filter((control) => !namedControls.includes(control))
        .map((control) => control.props.testID ?? control.props.style),
    ).toEqual([]);
  },
);
