import { render, screen } from '@testing-library/react-native';
import { createMembership, GERMAN_ENTITY, ORG_ID, US_ENTITY } from '../../dev/server/fixtures';
import { pressButton } from '../../dev/testing/actions';
import { Button, DesignSystemProvider } from '../components';
import { EntityPromptProvider } from '../screens/workspace/EntitySheets';
import { selectEntity } from '../store/sessionActions';
import { MembershipContext } from '../store/SessionContext';
import { CONSOLIDATED } from '../store/sessionStore';
import { useChooseEntity, type EntityCallback } from './useChooseEntity';

function CreateButton({ onChoose }: { onChoose: EntityCallback }) {
  const chooseEntity = useChooseEntity();
  return <Button label="Create" onPress={() => chooseEntity(onChoose)} />;
}

function pressCreate(selection: string) {
  const onChoose = jest.fn();
  selectEntity(ORG_ID, selection);
  render(
    <DesignSystemProvider>
      <MembershipContext.Provider value={createMembership({ entities: [US_ENTITY, GERMAN_ENTITY] })}>
        <EntityPromptProvider>
          <CreateButton onChoose={onChoose} />
        </EntityPromptProvider>
      </MembershipContext.Provider>
    </DesignSystemProvider>,
  );
  pressButton('Create');
  return onChoose;
}

it('uses the selected entity without asking', () => {
  expect(pressCreate(GERMAN_ENTITY.id)).toHaveBeenCalledWith(GERMAN_ENTITY);
});

it('asks for the entity under Consolidated', async () => {
  const onChoose = pressCreate(CONSOLIDATED);
  await screen.findByText('Choose the entity');
  pressButton(/Northgate GmbH/);
  expect(onChoose.mock.calls).toEqual([[GERMAN_ENTITY]]);
});
