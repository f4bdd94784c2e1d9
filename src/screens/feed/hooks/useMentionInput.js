import {useRef, useState} from 'react';
import {
  completeMention,
  findMentionInput,
  suggestMembers,
} from '../../../domain/mentions';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';

/** Binds a text input to a draft's `body` and `mentions`. Returns the props of the input and of `MentionSuggestions`. */
export const useMentionInput = (draft, setDraft) => {
  const {userId} = useOrg();
  const members = useMembers();
  const inputRef = useRef(null);
  const [cursorIndex, setCursorIndex] = useState(0);
  const mentionInput = findMentionInput(draft.body, cursorIndex);

  const selectMember = member => {
    setDraft(current => ({
      ...current,
      ...completeMention(current, mentionInput, member),
    }));
    // Hides the suggestions until the input reports its new selection.
    setCursorIndex(0);
    inputRef.current.focus();
  };

  return {
    inputProps: {
      ref: inputRef,
      value: draft.body,
      onChangeText: body => setDraft(current => ({...current, body})),
      onSelectionChange: event =>
        setCursorIndex(event.nativeEvent.selection.end),
    },
    suggestionProps: {
      members: mentionInput
        ? suggestMembers(
            members.filter(member => member.userId !== userId),
            mentionInput.query,
          )
        : [],
      onSelect: selectMember,
    },
  };
};
