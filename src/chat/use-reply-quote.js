import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useUpdateMessageDraft } from '@/chat/use-message-draft';

// The pager dismisses the keyboard when it changes tabs, and reports no end of that transition.
const TAB_TRANSITION_MS = 450;

/** Moves the route's `quote` into the draft, where it can be removed and survives a restart, then focuses the input. */
export function useReplyQuote(linkId, inputRef) {
  const navigation = useNavigation();
  const quote = useRoute().params?.quote;
  const isScreenFocused = useIsFocused();
  const updateDraft = useUpdateMessageDraft(linkId);
  const [isFocusPending, setIsFocusPending] = useState(false);

  useEffect(() => {
    if (quote) {
      updateDraft({ quote });
      navigation.setParams({ quote: undefined });
      setIsFocusPending(true);
    }
  }, [navigation, quote, updateDraft]);

  useEffect(() => {
    if (!isFocusPending || !isScreenFocused) {
      return undefined;
    }

    const timerId = setTimeout(() => {
      inputRef.current?.focus();
      setIsFocusPending(false);
    }, TAB_TRANSITION_MS);

    return () => clearTimeout(timerId);
  }, [inputRef, isFocusPending, isScreenFocused]);
}
