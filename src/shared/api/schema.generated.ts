// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/assistant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask a question about a building. */
        post: operations["ask_assistant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["log_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the session, with its sockets and its device registration. */
        post: operations["log_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Emails a reset code. The response is the same whether or not the account exists. */
        post: operations["request_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets the password and ends all of the account's sessions. */
        post: operations["confirm_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates an account with a pending membership. */
        post: operations["sign_up"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_building"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["update_building"];
        trace?: never;
    };
    "/buildings/{buildingId}/assistant-turns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's questions and answers, with the number of questions left today. */
        get: operations["list_assistant_turns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/audit-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Newest first. */
        get: operations["list_audit_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Blocks the member whose user id is `id`. */
        put: operations["block_member"];
        post?: never;
        /** Unblocks the member whose user id is `id`. */
        delete: operations["unblock_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/calendar-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the calendar items that overlap a date range, earliest first. */
        get: operations["list_calendar_items"];
        put?: never;
        /** Add a personal event, or as a manager a building event. */
        post: operations["create_calendar_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/calendar-events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a building event or one's own personal event. */
        get: operations["get_calendar_event"];
        put?: never;
        post?: never;
        /** Delete one's own personal event, or as a manager a building event. */
        delete: operations["delete_calendar_event"];
        options?: never;
        head?: never;
        /** Edit one's own personal event, or as a manager a building event. */
        patch: operations["update_calendar_event"];
        trace?: never;
    };
    "/buildings/{buildingId}/comments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["delete_comment"];
        options?: never;
        head?: never;
        patch: operations["update_comment"];
        trace?: never;
    };
    "/buildings/{buildingId}/companies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the companies that match every given filter, by name. */
        get: operations["list_companies"];
        put?: never;
        post: operations["create_company"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/companies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_company"];
        put?: never;
        post?: never;
        /** Deletes a company with its listings and images. Its members no longer have a company. */
        delete: operations["move_out_company"];
        options?: never;
        head?: never;
        patch: operations["update_company"];
        trace?: never;
    };
    "/buildings/{buildingId}/company-filters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_company_filters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the caller's conversations that have a message, most recently active first. */
        get: operations["list_conversations"];
        put?: never;
        /** Returns the caller's conversation with an approved member, and creates it if there is none. */
        post: operations["start_conversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/conversations/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["count_unread_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/conversations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_conversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/conversations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a conversation's messages, newest first. */
        get: operations["list_messages"];
        put?: never;
        post: operations["send_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/conversations/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["mark_messages_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/electorate-previews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores nothing. */
        post: operations["preview_electorate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/home": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the contents of the Home screen. */
        get: operations["get_home"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/images": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores an image that only its uploader can fetch until a parent lists its id. */
        post: operations["upload_image"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/images/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_image"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/join-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replaces the join code. Existing memberships and pending requests are unaffected. */
        post: operations["rotate_join_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/listing-filters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_listing_filters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists listings, newest first. Outside a search, the caller's company's hidden ones are included. */
        get: operations["list_listings"];
        put?: never;
        /** Creates a listing of the caller's company. */
        post: operations["create_listing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/listings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_listing"];
        put?: never;
        post?: never;
        delete: operations["delete_listing"];
        options?: never;
        head?: never;
        patch: operations["update_listing"];
        trace?: never;
    };
    "/buildings/{buildingId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists approved members by name. */
        get: operations["list_directory_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/membership-reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decides several requests at once. Skips memberships that are no longer pending. */
        post: operations["review_memberships"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/memberships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Newest first. */
        get: operations["list_memberships"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/memberships/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_membership"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["update_membership"];
        trace?: never;
    };
    "/buildings/{buildingId}/moderation-decisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Hides or restores an item, reported or not, or dismisses its reports. Repeating a decision has
         *     no second effect. A message cannot be hidden.
         */
        post: operations["create_moderation_decision"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/my-units": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's units in the current register. */
        get: operations["get_own_units"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists pinned notices first, then the newest first. */
        get: operations["list_notices"];
        put?: never;
        post: operations["create_notice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/notices/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_unread_notice_count"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/notices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_notice"];
        put?: never;
        post?: never;
        delete: operations["delete_notice"];
        options?: never;
        head?: never;
        patch: operations["update_notice"];
        trace?: never;
    };
    "/buildings/{buildingId}/notices/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["mark_notice_read"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/notices/{id}/readership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_notice_readership"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/owners": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Ordered by name. */
        get: operations["list_owners"];
        put?: never;
        post: operations["create_owner"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/owners/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_owner"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["update_owner"];
        trace?: never;
    };
    "/buildings/{buildingId}/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists posts, newest first. The feed includes the caller's own hidden posts; a search does not. */
        get: operations["list_posts"];
        put?: never;
        post: operations["create_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_post"];
        put?: never;
        post?: never;
        delete: operations["delete_post"];
        options?: never;
        head?: never;
        patch: operations["update_post"];
        trace?: never;
    };
    "/buildings/{buildingId}/posts/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a post's comments, oldest first, with the caller's own hidden ones. */
        get: operations["list_comments"];
        put?: never;
        post: operations["create_comment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_moderation_cases"];
        put?: never;
        /**
         * Reports an item. A member's second report of an item replaces the first. A report reopens a
         *     closed case.
         */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/unit-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** A file with errors answers 200 with `errors`, and changes nothing. */
        post: operations["import_units"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/units": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Ordered by floor, wing and number. */
        get: operations["list_units"];
        put?: never;
        post: operations["create_unit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/units/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_unit"];
        put?: never;
        post?: never;
        delete: operations["delete_unit"];
        options?: never;
        head?: never;
        /** A change affects only votes that open after it. */
        patch: operations["update_unit"];
        trace?: never;
    };
    "/buildings/{buildingId}/units/{id}/ownerships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["replace_ownerships"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists open votes by nearest deadline; any other list is newest first. */
        get: operations["list_votes"];
        put?: never;
        post: operations["create_vote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_vote"];
        /** Replaces a draft, and opens it when `status` is `open`. */
        put: operations["replace_draft_vote"];
        post?: never;
        delete: operations["delete_draft_vote"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}/ballots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Repeating a request returns the recorded ballot with status 200, after the deadline too. */
        post: operations["cast_ballot"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the vote with no result. It is refused after the deadline, when the result is decided. */
        post: operations["cancel_vote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Closes the vote and stores its result. Repeating the request returns the closed vote. */
        post: operations["close_vote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}/recorded-ballots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Records an owner's paper or proxy ballot in a resolution. It never replaces a ballot. */
        post: operations["record_ballot"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reminds the owners who have not voted, at most once an hour. */
        post: operations["send_vote_reminder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}/report-emails": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["request_vote_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/buildings/{buildingId}/votes/{id}/voters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists voters in the register's order, which reveals nothing about when they voted. */
        get: operations["list_voters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assigns the device token to this session, taking it from any earlier one. */
        post: operations["register_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds when the database and the job workers are ready. */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Also renews the session, which otherwise ends after 30 days. */
        get: operations["get_account"];
        put?: never;
        post?: never;
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch: operations["update_account"];
        trace?: never;
    };
    "/me/memberships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["join_building"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Changes the password and ends the account's other sessions. */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists all sessions on one page, the current one first. */
        get: operations["list_sessions"];
        put?: never;
        post?: never;
        delete: operations["end_other_sessions"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-targets/{type}/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the building of a pushed item, which the payload omits. */
        get: operations["get_push_target"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Account: {
            memberships: components["schemas"]["AccountMembership"][];
            user: components["schemas"]["User"];
        };
        AccountBuilding: {
            /** Format: uuid */
            id: string;
            name: string;
            officeEmail: string;
            officeHours: string;
            officePhone: string;
            timeZone: string;
            /**
             * Format: int32
             * @description Current offset of `timeZone`.
             */
            utcOffsetMinutes: number;
        };
        AccountMembership: {
            building: components["schemas"]["AccountBuilding"];
            /** Format: uuid */
            buildingId: string;
            /** Format: uuid */
            companyId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["MembershipStatus"];
            /** Format: uuid */
            userId: string;
        };
        ActiveSession: {
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            isCurrent: boolean;
            /** Format: date-time */
            lastUsedAt: string;
            platform: components["schemas"]["DevicePlatform"] | null;
        };
        AskAssistantRequest: {
            /** Format: uuid */
            buildingId: string;
            question: components["schemas"]["AssistantQuestion"];
        };
        AssistantAnswer: components["schemas"]["AssistantTurn"] & {
            quota: components["schemas"]["AssistantQuota"];
        };
        AssistantHistory: {
            /** @description Newest first. */
            items: components["schemas"]["AssistantTurn"][];
            nextCursor: string | null;
            quota: components["schemas"]["AssistantQuota"];
        };
        AssistantQuestion: string;
        AssistantQuota: {
            /** Format: int32 */
            limit: number;
            /**
             * Format: int32
             * @description Questions left until midnight in the building's time zone.
             */
            remaining: number;
        };
        AssistantSource: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["AssistantSourceKind"];
            /** @description The opening words, for a post. */
            title: string;
        };
        /** @enum {string} */
        AssistantSourceKind: "notice" | "post" | "company" | "event" | "vote";
        AssistantTurn: {
            answer: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            question: string;
            /** @description Best first. Empty when nothing relevant was found. */
            sources: components["schemas"]["AssistantSource"][];
        };
        /** @enum {string} */
        AuditAction: "memberApproved" | "memberRejected" | "memberRemoved" | "memberPromoted" | "memberDemoted" | "memberCompanyChanged" | "ownerCreated" | "ownerUpdated" | "ownerLinked" | "ownerUnlinked" | "ownersMerged" | "unitCreated" | "unitUpdated" | "unitDeleted" | "ownershipsReplaced" | "registerImported" | "buildingUpdated" | "joinCodeRotated" | "voteOpened" | "voteClosed" | "voteCancelled" | "voteReminderSent" | "ownerExcluded" | "ballotRecorded" | "contentHidden" | "contentRestored" | "reportDismissed" | "companyCreated" | "companyMovedOut";
        AuditLogEntry: {
            action: components["schemas"]["AuditAction"];
            /** @description Null for the command line and for a deleted account. */
            actorName: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description Values particular to `action`. */
            details: {
                [key: string]: unknown;
            };
            /** Format: int64 */
            id: number;
            isCommandLine: boolean;
            /** @description Name of the affected member. Null if there is none or the account was deleted. */
            memberName: string | null;
            /** @description Name of the affected unit, vote, company or owner record. */
            subject: string;
        };
        Ballot: {
            /** Format: date-time */
            castAt: string;
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Photo of a paper or proxy form.
             */
            imageId: string | null;
            method: components["schemas"]["BallotMethod"];
            /** Format: uuid */
            optionId: string;
            proxyName: string | null;
            /** Format: uuid */
            voteId: string;
            /**
             * Format: double
             * @description In m², rounded to four decimals. The count uses the exact value.
             */
            weight: number;
        };
        /** @enum {string} */
        BallotMethod: "app" | "paper" | "proxy";
        Building: {
            /** Format: uuid */
            id: string;
            joinCode: string;
            /**
             * Format: int64
             * @description Owner records that have an account.
             */
            linkedOwnerCount: number;
            /** Format: int64 */
            memberCount: number;
            name: string;
            officeEmail: string;
            officeHours: string;
            officePhone: string;
            /** Format: int64 */
            ownerCount: number;
            /** Format: int64 */
            pendingMemberCount: number;
            timeZone: string;
            /**
             * Format: double
             * @description Sum of all units' exclusive area, in m².
             */
            totalVotingArea: number;
            /** Format: int64 */
            unitCount: number;
        };
        BuildingName: string;
        CalendarEventNote: string;
        /** @enum {string} */
        CalendarEventSource: "building" | "personal";
        CalendarEventTitle: string;
        CalendarEventUpdate: {
            allDay?: boolean | null;
            end?: components["schemas"]["DateOrInstant"] | null;
            note?: components["schemas"]["CalendarEventNote"] | null;
            start?: components["schemas"]["DateOrInstant"] | null;
            title?: components["schemas"]["CalendarEventTitle"] | null;
        };
        CalendarItem: {
            allDay: boolean;
            /** Format: uuid */
            buildingId: string;
            end: components["schemas"]["DateOrInstant"];
            /**
             * Format: date
             * @description Last covered date in the building's time zone.
             */
            endDate: string;
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["CalendarItemKind"];
            note: string | null;
            /**
             * Format: uuid
             * @description Null unless the event is personal.
             */
            ownerId: string | null;
            source: components["schemas"]["CalendarSource"];
            /**
             * Format: uuid
             * @description Id of the notice or vote.
             */
            sourceId: string | null;
            start: components["schemas"]["DateOrInstant"];
            /**
             * Format: date
             * @description First covered date in the building's time zone.
             */
            startDate: string;
            title: string;
        };
        /** @enum {string} */
        CalendarItemKind: "event" | "noticePublished" | "noticeEvent" | "voteDeadline";
        /** @enum {string} */
        CalendarSource: "building" | "personal" | "notice" | "vote";
        CaseReport: {
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            reason: string;
            reporterName: string | null;
        };
        /** @enum {string} */
        CaseStatus: "open" | "hidden" | "closed";
        CastBallotRequest: {
            /** Format: uuid */
            optionId: string;
        };
        ChangePasswordRequest: {
            currentPassword: components["schemas"]["Password"];
            newPassword: components["schemas"]["NewPassword"];
        };
        Comment: {
            authorCompanyName: string | null;
            /**
             * Format: uuid
             * @description Null, like `authorName`, when the author's account was deleted.
             */
            authorId: string | null;
            authorName: string | null;
            body: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            editedAt: string | null;
            /** Format: uuid */
            id: string;
            isAuthorManager: boolean;
            /** Format: uuid */
            postId: string;
            status: components["schemas"]["ContentStatus"];
        };
        CommentBody: string;
        Company: {
            /** Format: uuid */
            buildingId: string;
            description: string;
            /**
             * Format: int32
             * @description Negative for a basement floor. Null until the profile is completed.
             */
            floor: number | null;
            /** Format: uuid */
            id: string;
            industry: string;
            /** Format: uuid */
            logoImageId: string | null;
            name: string;
            unitNumber: string;
        };
        CompanyDescription: string;
        CompanyDetail: components["schemas"]["Company"] & {
            /** @description Whether the caller may edit the profile. */
            canEdit: boolean;
            members: components["schemas"]["DirectoryMember"][];
        };
        /** @description The filter values that at least one company has. */
        CompanyFilters: {
            /** @description The lowest floor comes first. */
            floors: number[];
            /** @description The most common industry comes first. */
            industries: string[];
        };
        CompanyIndustry: string;
        CompanyName: string;
        CompanyUnitNumber: string;
        /** @enum {string} */
        ContentKind: "post" | "comment" | "listing" | "message";
        /** @enum {string} */
        ContentStatus: "visible" | "hidden" | "deleted";
        Conversation: {
            /** Format: uuid */
            buildingId: string;
            /** Format: uuid */
            id: string;
            /** @description Whether the caller has blocked the peer. A block by the peer is not disclosed. */
            isBlocked: boolean;
            lastMessage: components["schemas"]["Message"] | null;
            /** Format: date-time */
            lastMessageAt: string | null;
            /** @description User ids of the participants whose accounts exist. */
            memberIds: string[];
            peer: components["schemas"]["ConversationPeer"];
            /**
             * Format: int64
             * @description The peer has read every message up to this sequence.
             */
            peerReadSequence: number;
            /**
             * Format: int64
             * @description The caller has read every message up to this sequence.
             */
            readSequence: number;
            /** Format: int64 */
            unreadCount: number;
        };
        /** @description The other participant. `userId` and `name` are null once that account is deleted. */
        ConversationPeer: {
            companyName: string | null;
            /** @description Whether the peer is still an approved member of the building. */
            isMember: boolean;
            name: string | null;
            role: components["schemas"]["Role"] | null;
            /** Format: uuid */
            userId: string | null;
        };
        /** @description A page of a list that also reports its size. */
        CountedPage_Company: {
            items: {
                /** Format: uuid */
                buildingId: string;
                description: string;
                /**
                 * Format: int32
                 * @description Negative for a basement floor. Null until the profile is completed.
                 */
                floor: number | null;
                /** Format: uuid */
                id: string;
                industry: string;
                /** Format: uuid */
                logoImageId: string | null;
                name: string;
                unitNumber: string;
            }[];
            nextCursor: string | null;
            /**
             * Format: int64
             * @description The number of items on all pages.
             */
            totalCount: number;
        };
        /** @description A page of a list that also reports its size. */
        CountedPage_DirectoryMember: {
            items: {
                /** Format: uuid */
                companyId: string | null;
                companyName: string | null;
                isManager: boolean;
                /** Format: uuid */
                membershipId: string;
                name: string;
                /** Format: uuid */
                userId: string;
            }[];
            nextCursor: string | null;
            /**
             * Format: int64
             * @description The number of items on all pages.
             */
            totalCount: number;
        };
        /** @description A page of a list that also reports its size. */
        CountedPage_Listing: {
            items: {
                /** @description Whether the caller is a member of the listing's company. */
                canEdit: boolean;
                category: string;
                /** Format: int32 */
                companyFloor: number | null;
                /** Format: uuid */
                companyId: string;
                /** Format: uuid */
                companyLogoImageId: string | null;
                companyName: string;
                companyUnitNumber: string;
                /** Format: date-time */
                createdAt: string;
                description: string;
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                imageId: string | null;
                priceText: string | null;
                status: components["schemas"]["ContentStatus"];
                title: string;
            }[];
            nextCursor: string | null;
            /**
             * Format: int64
             * @description The number of items on all pages.
             */
            totalCount: number;
        };
        /** @description A page of a list that also reports its size. */
        CountedPage_ModerationCase: {
            items: {
                /** Format: uuid */
                authorMembershipId: string | null;
                /** @description The company of a listing. Null when the author's account was deleted. */
                authorName: string | null;
                body: string;
                /** Format: date-time */
                contentCreatedAt: string;
                /** Format: uuid */
                id: string;
                images: string[];
                /**
                 * Format: uuid
                 * @description The post itself, or the post of a comment.
                 */
                postId: string | null;
                /** @description Newest first. Empty for an item that a manager hid without a report. */
                reports: components["schemas"]["CaseReport"][];
                status: components["schemas"]["CaseStatus"];
                /** Format: date-time */
                statusChangedAt: string;
                /** Format: uuid */
                targetId: string;
                targetKind: components["schemas"]["ContentKind"];
                /** @description A listing's title. */
                title: string | null;
            }[];
            nextCursor: string | null;
            /**
             * Format: int64
             * @description The number of items on all pages.
             */
            totalCount: number;
        };
        CreateCommentRequest: {
            body: components["schemas"]["CommentBody"];
            /**
             * Format: uuid
             * @description Chosen by the client. Repeating it returns the stored comment.
             */
            id: string;
        };
        CreateCompanyRequest: {
            description?: components["schemas"]["CompanyDescription"] | null;
            /**
             * Format: int32
             * @description Negative for a basement floor, and never 0.
             */
            floor?: number | null;
            industry?: components["schemas"]["CompanyIndustry"] | null;
            /** Format: uuid */
            logoImageId?: string | null;
            name: components["schemas"]["CompanyName"];
            unitNumber?: components["schemas"]["CompanyUnitNumber"] | null;
        };
        CreateListingRequest: {
            category: components["schemas"]["ListingCategory"];
            description: components["schemas"]["ListingDescription"];
            /** Format: uuid */
            imageId?: string | null;
            priceText?: components["schemas"]["ListingPriceText"] | null;
            title: components["schemas"]["ListingTitle"];
        };
        CreateNoticeRequest: {
            body: components["schemas"]["NoticeBody"];
            eventEnd?: components["schemas"]["InputInstant"] | null;
            eventStart?: components["schemas"]["InputInstant"] | null;
            /**
             * Format: uuid
             * @description A request that repeats an id edits that notice, so a retry announces nothing twice.
             */
            id?: string | null;
            /** @description Ids of uploads, in display order. */
            images?: string[] | null;
            pinned?: boolean | null;
            status: components["schemas"]["NoticeStatus"];
            title: components["schemas"]["NoticeTitle"];
            type: components["schemas"]["NoticeType"];
        };
        CreateOwnerRequest: {
            /** Format: uuid */
            membershipId?: string | null;
            name: components["schemas"]["OwnerName"];
        };
        CreatePostRequest: {
            body: components["schemas"]["PostBody"];
            /**
             * Format: uuid
             * @description Chosen by the client. Repeating it returns the stored post.
             */
            id: string;
            images?: string[] | null;
        };
        CreateReportRequest: {
            reason: components["schemas"]["ReportReason"];
            /** Format: uuid */
            targetId: string;
            targetKind: components["schemas"]["ContentKind"];
        };
        CreateUnitRequest: {
            /** Format: double */
            exclusiveArea: number;
            /** Format: int32 */
            floor: number;
            number: components["schemas"]["UnitNumber"];
            ownerships?: components["schemas"]["OwnershipInput"][] | null;
            wing?: components["schemas"]["UnitWing"] | null;
        };
        /** @description `YYYY-MM-DD` for an all-day item, and an RFC 3339 instant otherwise. */
        DateOrInstant: string;
        DeleteAccountRequest: {
            /** @description Also deletes the user's posts, comments and photos. */
            deleteContent?: boolean | null;
            password: components["schemas"]["Password"];
        };
        /** @enum {string} */
        DevicePlatform: "ios" | "android";
        DeviceToken: string;
        DirectoryMember: {
            /** Format: uuid */
            companyId: string | null;
            companyName: string | null;
            isManager: boolean;
            /** Format: uuid */
            membershipId: string;
            name: string;
            /** Format: uuid */
            userId: string;
        };
        ElectoratePreview: {
            /** Format: int32 */
            ownerCount: number;
            /** Format: double */
            totalArea: number;
            /** @description Units with area for which the register names no owner. */
            unregisteredUnits: components["schemas"]["NonVotingUnits"];
            /** @description Co-owned units with no representative. */
            unrepresentedUnits: components["schemas"]["NonVotingUnits"];
            /** Format: int32 */
            voterCount: number;
            /** Format: int64 */
            voterWithoutAccountCount: number;
        };
        ElectoratePreviewRequest: {
            /** @description Ignored for an area vote. */
            excludedOwnerIds?: string[];
            kind: components["schemas"]["VoteKind"];
        };
        Email: string;
        EndOtherSessionsRequest: {
            password: components["schemas"]["Password"];
        };
        ErrorBody: {
            /** @description Stable identifier of the cause. */
            code: string;
            /** @description Messages by request field. */
            fields?: {
                [key: string]: string;
            } | null;
            /** @description Text for the user, in the `Accept-Language` language. */
            message: string;
        };
        ExclusionReason: string;
        /** @description An entry's part in one unit. */
        Holding: {
            /**
             * Format: double
             * @description The area that this unit adds to the voting power, in m².
             */
            countedArea: number;
            /** Format: double */
            exclusiveArea: number;
            /** Format: int32 */
            shareDenominator: number;
            /** Format: int32 */
            shareNumerator: number;
            /** Format: uuid */
            unitId: string;
            unitLabel: string;
        };
        Home: {
            /**
             * Format: date
             * @description Today, in the building's time zone.
             */
            date: string;
            openVotes: components["schemas"]["Vote"][];
            /**
             * Format: int64
             * @description Null unless the caller is a manager.
             */
            pendingMemberCount: number | null;
            pinnedNotices: components["schemas"]["Notice"][];
            /** @description The calendar items of `date`, except those that only mark a notice's publication. */
            todayEvents: components["schemas"]["CalendarItem"][];
            urgentNotice: components["schemas"]["Notice"] | null;
        };
        /**
         * Format: date-time
         * @description An RFC 3339 instant in the years 1970 to 2200.
         */
        InputInstant: string;
        JoinBuildingRequest: {
            companyName?: components["schemas"]["CompanyName"] | null;
            joinCode: components["schemas"]["JoinCode"];
        };
        JoinCode: string;
        /** @enum {string} */
        Language: "en" | "ko";
        Listing: {
            /** @description Whether the caller is a member of the listing's company. */
            canEdit: boolean;
            category: string;
            /** Format: int32 */
            companyFloor: number | null;
            /** Format: uuid */
            companyId: string;
            /** Format: uuid */
            companyLogoImageId: string | null;
            companyName: string;
            companyUnitNumber: string;
            /** Format: date-time */
            createdAt: string;
            description: string;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            imageId: string | null;
            priceText: string | null;
            status: components["schemas"]["ContentStatus"];
            title: string;
        };
        ListingCategory: string;
        ListingDescription: string;
        ListingDetail: components["schemas"]["Listing"] & {
            /** @description The company's members. */
            contacts: components["schemas"]["DirectoryMember"][];
        };
        /** @description The filter values that at least one visible listing has. */
        ListingFilters: {
            /** @description The most common category comes first. */
            categories: string[];
        };
        ListingPriceText: string;
        ListingTitle: string;
        LoginRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["Password"];
        };
        /** @description For, measured against one denominator: owners, or area in m². */
        MajorityTally: {
            /** Format: double */
            inFavor: number;
            /** Format: double */
            percent: number;
            /**
             * Format: double
             * @description How much more For needs; 0 when the majority is reached.
             */
            shortfall: number;
            /** Format: double */
            total: number;
        };
        MarkMessagesReadRequest: {
            /** Format: uuid */
            upToMessageId: string;
        };
        Membership: {
            /** Format: uuid */
            buildingId: string;
            /** Format: uuid */
            companyId: string | null;
            companyName: string | null;
            /** Format: date-time */
            createdAt: string;
            email: string;
            /** Format: uuid */
            id: string;
            name: string;
            /**
             * Format: uuid
             * @description The linked record of the register.
             */
            ownerId: string | null;
            /**
             * Format: uuid
             * @description The existing company that has the requested name.
             */
            requestedCompanyId: string | null;
            /** @description Typed at sign-up. It grants nothing. */
            requestedCompanyName: string | null;
            role: components["schemas"]["Role"];
            status: components["schemas"]["MembershipStatus"];
            /** Format: uuid */
            userId: string;
        };
        MembershipReview: {
            reviewedCount: number;
        };
        /** @enum {string} */
        MembershipStatus: "pending" | "approved" | "rejected" | "removed";
        /** @description Also the payload of the socket event `message:new`. */
        Message: {
            body: string;
            /** Format: uuid */
            buildingId: string;
            /** Format: uuid */
            conversationId: string;
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            readAt: string | null;
            /**
             * Format: uuid
             * @description Null once the sender's account is deleted.
             */
            senderId: string | null;
            /** Format: date-time */
            sentAt: string;
            /**
             * Format: int64
             * @description Counts from 1 within the conversation, with no gaps.
             */
            sequence: number;
        };
        MessageBody: string;
        /** @description A reported or hidden item. A message is disclosed without its conversation. */
        ModerationCase: {
            /** Format: uuid */
            authorMembershipId: string | null;
            /** @description The company of a listing. Null when the author's account was deleted. */
            authorName: string | null;
            body: string;
            /** Format: date-time */
            contentCreatedAt: string;
            /** Format: uuid */
            id: string;
            images: string[];
            /**
             * Format: uuid
             * @description The post itself, or the post of a comment.
             */
            postId: string | null;
            /** @description Newest first. Empty for an item that a manager hid without a report. */
            reports: components["schemas"]["CaseReport"][];
            status: components["schemas"]["CaseStatus"];
            /** Format: date-time */
            statusChangedAt: string;
            /** Format: uuid */
            targetId: string;
            targetKind: components["schemas"]["ContentKind"];
            /** @description A listing's title. */
            title: string | null;
        };
        /** @enum {string} */
        ModerationDecision: "hide" | "restore" | "dismiss";
        ModerationDecisionRequest: {
            decision: components["schemas"]["ModerationDecision"];
            /** Format: uuid */
            targetId: string;
            targetKind: components["schemas"]["ContentKind"];
        };
        NewCalendarEvent: {
            allDay: boolean;
            end: components["schemas"]["DateOrInstant"];
            /**
             * Format: uuid
             * @description Chosen by the client. Repeating it returns the existing event.
             */
            id: string;
            note?: components["schemas"]["CalendarEventNote"] | null;
            source: components["schemas"]["CalendarEventSource"];
            start: components["schemas"]["DateOrInstant"];
            title: components["schemas"]["CalendarEventTitle"];
        };
        NewPassword: string;
        NonVotingUnit: {
            /** Format: double */
            area: number;
            ownerNames: string;
            /** Format: uuid */
            unitId: string;
            unitLabel: string;
        };
        NonVotingUnits: {
            count: number;
            /** @description The first 20. */
            items: components["schemas"]["NonVotingUnit"][];
        };
        Notice: {
            /** Format: uuid */
            authorId: string | null;
            /** @description A list holds the first 300 characters. */
            body: string;
            /** Format: uuid */
            buildingId: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description Last change of the content after publication.
             */
            editedAt: string | null;
            /** Format: date-time */
            eventEnd: string | null;
            /** Format: date-time */
            eventStart: string | null;
            /** Format: uuid */
            id: string;
            images: string[];
            isBodyTruncated: boolean;
            /** @description Announced in the last 30 days, and not opened by the caller since. */
            isUnread: boolean;
            pinned: boolean;
            /** Format: date-time */
            pinnedAt: string | null;
            /** @description A draft holds no pin. It records the request, which applies when it is published. */
            pinsOnPublish: boolean;
            /** Format: date-time */
            publishedAt: string | null;
            status: components["schemas"]["NoticeStatus"];
            title: string;
            type: components["schemas"]["NoticeType"];
        };
        NoticeBody: string;
        /** @description Counts approved owners and tenants. Managers are in neither number. */
        NoticeReadership: {
            /** Format: int64 */
            memberCount: number;
            /**
             * Format: int64
             * @description Members who opened the notice since it was last announced.
             */
            seenCount: number;
        };
        /**
         * @description The database's third value, `deleted`, never leaves it.
         * @enum {string}
         */
        NoticeStatus: "draft" | "published";
        NoticeTitle: string;
        /** @enum {string} */
        NoticeType: "urgent" | "event" | "general" | "maintenance";
        OfficeEmail: string;
        OfficeHours: string;
        OfficePhone: string;
        OptionTally: {
            /** Format: uuid */
            optionId: string;
            /**
             * Format: double
             * @description The option's area as a percentage of the cast area.
             */
            percent: number;
        };
        OwnUnits: {
            /** Format: double */
            totalVotingArea: number;
            units: components["schemas"]["OwnedUnit"][];
            /**
             * Format: double
             * @description Sum of area × share in m², rounded for display. A vote uses its own exact snapshot.
             */
            votingPower: number;
        };
        OwnedUnit: {
            /** Format: double */
            exclusiveArea: number;
            /** Format: int32 */
            floor: number;
            /** Format: uuid */
            id: string;
            number: string;
            share: components["schemas"]["Share"];
            wing: string | null;
        };
        Owner: {
            /** Format: uuid */
            id: string;
            /** @description Name on the linked account. */
            memberName: string | null;
            /** Format: uuid */
            membershipId: string | null;
            name: string;
            units: components["schemas"]["OwnedUnit"][];
        };
        OwnerName: string;
        Ownership: {
            hasAccount: boolean;
            /** @description Whether the co-owners named this owner to vote for the unit in a legal resolution. */
            isRepresentative: boolean;
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            share: components["schemas"]["Share"];
        };
        OwnershipInput: {
            /** @description Names the co-owner who votes for the unit in a legal resolution. */
            isRepresentative?: boolean | null;
            /** Format: uuid */
            ownerId?: string | null;
            ownerName?: components["schemas"]["OwnerName"] | null;
            share: components["schemas"]["Share"];
        };
        OwnershipSnapshot: {
            ownerName: string;
            share: components["schemas"]["Share"];
        };
        Page_ActiveSession: {
            items: {
                /** Format: date-time */
                createdAt: string;
                /** Format: uuid */
                id: string;
                isCurrent: boolean;
                /** Format: date-time */
                lastUsedAt: string;
                platform: components["schemas"]["DevicePlatform"] | null;
            }[];
            nextCursor: string | null;
        };
        Page_AuditLogEntry: {
            items: {
                action: components["schemas"]["AuditAction"];
                /** @description Null for the command line and for a deleted account. */
                actorName: string | null;
                /** Format: date-time */
                createdAt: string;
                /** @description Values particular to `action`. */
                details: {
                    [key: string]: unknown;
                };
                /** Format: int64 */
                id: number;
                isCommandLine: boolean;
                /** @description Name of the affected member. Null if there is none or the account was deleted. */
                memberName: string | null;
                /** @description Name of the affected unit, vote, company or owner record. */
                subject: string;
            }[];
            nextCursor: string | null;
        };
        Page_CalendarItem: {
            items: {
                allDay: boolean;
                /** Format: uuid */
                buildingId: string;
                end: components["schemas"]["DateOrInstant"];
                /**
                 * Format: date
                 * @description Last covered date in the building's time zone.
                 */
                endDate: string;
                /** Format: uuid */
                id: string;
                kind: components["schemas"]["CalendarItemKind"];
                note: string | null;
                /**
                 * Format: uuid
                 * @description Null unless the event is personal.
                 */
                ownerId: string | null;
                source: components["schemas"]["CalendarSource"];
                /**
                 * Format: uuid
                 * @description Id of the notice or vote.
                 */
                sourceId: string | null;
                start: components["schemas"]["DateOrInstant"];
                /**
                 * Format: date
                 * @description First covered date in the building's time zone.
                 */
                startDate: string;
                title: string;
            }[];
            nextCursor: string | null;
        };
        Page_Comment: {
            items: {
                authorCompanyName: string | null;
                /**
                 * Format: uuid
                 * @description Null, like `authorName`, when the author's account was deleted.
                 */
                authorId: string | null;
                authorName: string | null;
                body: string;
                /** Format: date-time */
                createdAt: string;
                /** Format: date-time */
                editedAt: string | null;
                /** Format: uuid */
                id: string;
                isAuthorManager: boolean;
                /** Format: uuid */
                postId: string;
                status: components["schemas"]["ContentStatus"];
            }[];
            nextCursor: string | null;
        };
        Page_Conversation: {
            items: {
                /** Format: uuid */
                buildingId: string;
                /** Format: uuid */
                id: string;
                /** @description Whether the caller has blocked the peer. A block by the peer is not disclosed. */
                isBlocked: boolean;
                lastMessage: components["schemas"]["Message"] | null;
                /** Format: date-time */
                lastMessageAt: string | null;
                /** @description User ids of the participants whose accounts exist. */
                memberIds: string[];
                peer: components["schemas"]["ConversationPeer"];
                /**
                 * Format: int64
                 * @description The peer has read every message up to this sequence.
                 */
                peerReadSequence: number;
                /**
                 * Format: int64
                 * @description The caller has read every message up to this sequence.
                 */
                readSequence: number;
                /** Format: int64 */
                unreadCount: number;
            }[];
            nextCursor: string | null;
        };
        Page_Membership: {
            items: {
                /** Format: uuid */
                buildingId: string;
                /** Format: uuid */
                companyId: string | null;
                companyName: string | null;
                /** Format: date-time */
                createdAt: string;
                email: string;
                /** Format: uuid */
                id: string;
                name: string;
                /**
                 * Format: uuid
                 * @description The linked record of the register.
                 */
                ownerId: string | null;
                /**
                 * Format: uuid
                 * @description The existing company that has the requested name.
                 */
                requestedCompanyId: string | null;
                /** @description Typed at sign-up. It grants nothing. */
                requestedCompanyName: string | null;
                role: components["schemas"]["Role"];
                status: components["schemas"]["MembershipStatus"];
                /** Format: uuid */
                userId: string;
            }[];
            nextCursor: string | null;
        };
        Page_Message: {
            items: {
                body: string;
                /** Format: uuid */
                buildingId: string;
                /** Format: uuid */
                conversationId: string;
                /** Format: uuid */
                id: string;
                /** Format: date-time */
                readAt: string | null;
                /**
                 * Format: uuid
                 * @description Null once the sender's account is deleted.
                 */
                senderId: string | null;
                /** Format: date-time */
                sentAt: string;
                /**
                 * Format: int64
                 * @description Counts from 1 within the conversation, with no gaps.
                 */
                sequence: number;
            }[];
            nextCursor: string | null;
        };
        Page_Notice: {
            items: {
                /** Format: uuid */
                authorId: string | null;
                /** @description A list holds the first 300 characters. */
                body: string;
                /** Format: uuid */
                buildingId: string;
                /** Format: date-time */
                createdAt: string;
                /**
                 * Format: date-time
                 * @description Last change of the content after publication.
                 */
                editedAt: string | null;
                /** Format: date-time */
                eventEnd: string | null;
                /** Format: date-time */
                eventStart: string | null;
                /** Format: uuid */
                id: string;
                images: string[];
                isBodyTruncated: boolean;
                /** @description Announced in the last 30 days, and not opened by the caller since. */
                isUnread: boolean;
                pinned: boolean;
                /** Format: date-time */
                pinnedAt: string | null;
                /** @description A draft holds no pin. It records the request, which applies when it is published. */
                pinsOnPublish: boolean;
                /** Format: date-time */
                publishedAt: string | null;
                status: components["schemas"]["NoticeStatus"];
                title: string;
                type: components["schemas"]["NoticeType"];
            }[];
            nextCursor: string | null;
        };
        Page_Owner: {
            items: {
                /** Format: uuid */
                id: string;
                /** @description Name on the linked account. */
                memberName: string | null;
                /** Format: uuid */
                membershipId: string | null;
                name: string;
                units: components["schemas"]["OwnedUnit"][];
            }[];
            nextCursor: string | null;
        };
        Page_Post: {
            items: {
                authorCompanyName: string | null;
                /**
                 * Format: uuid
                 * @description Null, like `authorName`, when the author's account was deleted.
                 */
                authorId: string | null;
                authorName: string | null;
                body: string;
                /** Format: uuid */
                buildingId: string;
                /** Format: int64 */
                commentCount: number;
                /** Format: date-time */
                createdAt: string;
                /** Format: date-time */
                editedAt: string | null;
                /** Format: uuid */
                id: string;
                images: string[];
                isAuthorManager: boolean;
                status: components["schemas"]["ContentStatus"];
            }[];
            nextCursor: string | null;
        };
        Page_Unit: {
            items: {
                /** Format: uuid */
                buildingId: string;
                /**
                 * Format: double
                 * @description In m².
                 */
                exclusiveArea: number;
                /**
                 * Format: int32
                 * @description Negative for a basement.
                 */
                floor: number;
                /** Format: uuid */
                id: string;
                number: string;
                ownerships: components["schemas"]["Ownership"][];
                wing: string | null;
            }[];
            nextCursor: string | null;
        };
        Page_Vote: {
            items: {
                /** Format: uuid */
                buildingId: string;
                /**
                 * Format: date-time
                 * @description When the vote was closed or cancelled.
                 */
                closedAt: string | null;
                /** Format: date-time */
                createdAt: string;
                /** Format: date-time */
                deadline: string;
                description: string;
                /** @description Empty unless the caller is a manager. */
                exclusions: components["schemas"]["VoteExclusion"][];
                /** Format: uuid */
                id: string;
                kind: components["schemas"]["VoteKind"];
                myBallot: components["schemas"]["Ballot"] | null;
                myEligibility: components["schemas"]["VoteEligibility"];
                myExclusionReason: string | null;
                /** @description The units behind `myVotingPower`. */
                myHoldings: components["schemas"]["Holding"][];
                /**
                 * Format: int32
                 * @description How many owners the caller's ballot counts as.
                 */
                myOwnerCount: number;
                /**
                 * Format: double
                 * @description In m², rounded to four decimals.
                 */
                myVotingPower: number;
                /** Format: double */
                myVotingPowerPct: number;
                /** Format: date-time */
                openedAt: string | null;
                /** @description For, Against and Abstain, in this order, in a resolution. */
                options: components["schemas"]["VoteOption"][];
                participation: components["schemas"]["Participation"] | null;
                rule: components["schemas"]["ResolutionRule"] | null;
                showLiveTally: boolean;
                status: components["schemas"]["VoteStatus"];
                tally: components["schemas"]["Tally"] | null;
                /**
                 * Format: double
                 * @description Null in a resolution.
                 */
                thresholdPct: number | null;
                title: string;
            }[];
            nextCursor: string | null;
        };
        Page_Voter: {
            items: {
                hasAccount: boolean;
                hasVoted: boolean;
                /**
                 * Format: uuid
                 * @description Photo of a paper or proxy form.
                 */
                imageId: string | null;
                method: components["schemas"]["BallotMethod"] | null;
                name: string;
                /**
                 * Format: uuid
                 * @description Given for a closed resolution, and for a ballot that a manager recorded. Never for an area vote.
                 */
                optionId: string | null;
                /** Format: uuid */
                ownerId: string;
                unitLabels: string[];
                /** Format: double */
                votingPower: number;
            }[];
            nextCursor: string | null;
        };
        Participation: {
            /** Format: int32 */
            ballotCount: number;
            /** Format: int32 */
            ownerCount: number;
            /**
             * Format: double
             * @description Cast area as a percentage of the total area.
             */
            percent: number;
            /**
             * Format: double
             * @description In m².
             */
            totalArea: number;
            /**
             * Format: int32
             * @description The number of owners who can cast a ballot.
             */
            voterCount: number;
        };
        Password: string;
        PasswordResetConfirmation: {
            code: components["schemas"]["ResetCode"];
            email: components["schemas"]["Email"];
            password: components["schemas"]["NewPassword"];
        };
        PasswordResetRequest: {
            email: components["schemas"]["Email"];
        };
        PersonName: string;
        Post: {
            authorCompanyName: string | null;
            /**
             * Format: uuid
             * @description Null, like `authorName`, when the author's account was deleted.
             */
            authorId: string | null;
            authorName: string | null;
            body: string;
            /** Format: uuid */
            buildingId: string;
            /** Format: int64 */
            commentCount: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            editedAt: string | null;
            /** Format: uuid */
            id: string;
            images: string[];
            isAuthorManager: boolean;
            status: components["schemas"]["ContentStatus"];
        };
        PostBody: string;
        ProxyName: string;
        /** @description Everything that a push discloses. Payload of the socket event `push:new`. */
        PushPayload: {
            /**
             * Format: uuid
             * @description Id of the notice, vote or conversation.
             */
            id: string;
            title: string;
            type: components["schemas"]["PushType"];
        };
        PushTarget: {
            /** Format: uuid */
            buildingId: string;
        };
        /** @enum {string} */
        PushType: "notice" | "vote" | "message";
        RecordBallotRequest: {
            /**
             * Format: uuid
             * @description An uploaded photo of the form.
             */
            imageId: string;
            /** Format: uuid */
            optionId: string;
            /** Format: uuid */
            ownerId: string;
            proxyName?: components["schemas"]["ProxyName"] | null;
        };
        RegisterDeviceRequest: {
            platform: components["schemas"]["DevicePlatform"];
            token: components["schemas"]["DeviceToken"];
        };
        RegisterUpload: {
            /**
             * Format: binary
             * @description CSV or XLSX, at most 10 MB and 50,000 rows.
             */
            file: string;
        };
        ReplaceOwnershipsRequest: {
            ownerships: components["schemas"]["OwnershipInput"][];
        };
        Report: {
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            reason: string;
            /** Format: uuid */
            targetId: string;
            targetKind: components["schemas"]["ContentKind"];
        };
        ReportReason: string;
        /** @enum {string} */
        RequestedVoteStatus: "draft" | "open";
        /** @description The share of all owners, and of all area, that must vote For. */
        RequiredMajority: {
            /** Format: int32 */
            denominator: number;
            /** @description True for "more than", false for "at least". */
            isStrict: boolean;
            /** Format: int32 */
            numerator: number;
        };
        ResetCode: string;
        ResolutionOptionTally: {
            /** Format: double */
            area: number;
            /** Format: uuid */
            optionId: string;
            /** Format: int32 */
            ownerCount: number;
        };
        /** @enum {string} */
        ResolutionRule: "ordinary" | "commonAreaChange" | "bylaws" | "withoutMeeting" | "reconstruction";
        ResolutionTally: {
            area: components["schemas"]["MajorityTally"];
            options: components["schemas"]["ResolutionOptionTally"][];
            owners: components["schemas"]["MajorityTally"];
            requiredMajority: components["schemas"]["RequiredMajority"];
            /** Format: double */
            requiredPct: number;
        };
        /** @enum {string} */
        Resource: "building" | "calendarEvent" | "comment" | "company" | "conversation" | "listing" | "membership" | "notice" | "post" | "report" | "unit" | "vote";
        /** @description Payload of the socket event `resource:changed`. */
        ResourceChange: {
            /** Format: uuid */
            buildingId: string;
            /** Format: uuid */
            id: string;
            resource: components["schemas"]["Resource"];
        };
        /** @enum {string} */
        ReviewDecision: "approved" | "rejected";
        ReviewMembershipsRequest: {
            /** @description Also adds each approved member to the company they requested, creating it if needed. */
            confirmsCompanies?: boolean | null;
            membershipIds: string[];
            status: components["schemas"]["ReviewDecision"];
        };
        /** @enum {string} */
        Role: "manager" | "owner" | "tenant";
        SearchText: string;
        SendMessageRequest: {
            body: components["schemas"]["MessageBody"];
            /**
             * Format: uuid
             * @description Chosen by the client. Repeating it returns the original message.
             */
            id: string;
        };
        /** @description A fraction of a unit, greater than 0 and at most 1. */
        Share: {
            /** Format: int32 */
            denominator: number;
            /** Format: int32 */
            numerator: number;
        };
        SignInResponse: {
            token: string;
            user: components["schemas"]["User"];
        };
        SignUpRequest: {
            companyName?: components["schemas"]["CompanyName"] | null;
            email: components["schemas"]["Email"];
            joinCode: components["schemas"]["JoinCode"];
            name: components["schemas"]["PersonName"];
            password: components["schemas"]["NewPassword"];
        };
        StartConversationRequest: {
            /** Format: uuid */
            userId: string;
        };
        Tally: {
            /** @description True when a rounded percentage appears to reach a threshold that the exact value misses. */
            isShortfallHiddenByRounding: boolean;
            /**
             * Format: uuid
             * @description The option with the most area; null for a tie or no ballots.
             */
            leadingOptionId: string | null;
            options: components["schemas"]["OptionTally"][];
            outcome: components["schemas"]["VoteOutcome"];
            /** Format: double */
            participationPct: number;
            passed: boolean;
            resolution: components["schemas"]["ResolutionTally"] | null;
        };
        Unit: {
            /** Format: uuid */
            buildingId: string;
            /**
             * Format: double
             * @description In m².
             */
            exclusiveArea: number;
            /**
             * Format: int32
             * @description Negative for a basement.
             */
            floor: number;
            /** Format: uuid */
            id: string;
            number: string;
            ownerships: components["schemas"]["Ownership"][];
            wing: string | null;
        };
        UnitChange: {
            after: components["schemas"]["UnitSnapshot"];
            before: components["schemas"]["UnitSnapshot"] | null;
            number: string;
            wing: string | null;
        };
        UnitImport: {
            addedUnitCount: number;
            changedUnitCount: number;
            /** @description The first 100 changes, those to existing units first. */
            changes: components["schemas"]["UnitChange"][];
            /** @description Names that several separate owner records have after the import. */
            duplicateNameCount: number;
            /** @description The first 100 errors. With any error, nothing is imported and the other fields are zero. */
            errors: components["schemas"]["UnitImportError"][];
            /** @description Members who are owners now and hold no unit after the import. */
            formerOwnerCount: number;
            /** @description Units of the file that have no owner after the import. */
            ownerlessUnitCount: number;
            /**
             * Format: double
             * @description Sum of the file's exclusive areas, in m².
             */
            totalVotingArea: number;
            unchangedUnitCount: number;
            /** @description Units in the file. */
            unitCount: number;
            /** @description Units of the register that the file omits. They are kept. */
            unlistedUnitCount: number;
        };
        UnitImportError: {
            message: string;
            /** @description One-based, as a spreadsheet shows it. Null if the error concerns the whole file. */
            row: number | null;
        };
        UnitNumber: string;
        UnitSnapshot: {
            /** Format: double */
            exclusiveArea: number;
            /** Format: int32 */
            floor: number;
            ownerships: components["schemas"]["OwnershipSnapshot"][];
        };
        UnitWing: string;
        UnreadMessageCount: {
            /** Format: int64 */
            count: number;
        };
        UnreadNoticeCount: {
            /** Format: int64 */
            count: number;
        };
        UpdateAccountRequest: {
            language?: components["schemas"]["Language"] | null;
            name?: components["schemas"]["PersonName"] | null;
            notifyMessages?: boolean | null;
            notifyNotices?: boolean | null;
            notifyVotes?: boolean | null;
        };
        UpdateBuildingRequest: {
            name?: components["schemas"]["BuildingName"] | null;
            officeEmail?: components["schemas"]["OfficeEmail"] | null;
            officeHours?: components["schemas"]["OfficeHours"] | null;
            officePhone?: components["schemas"]["OfficePhone"] | null;
        };
        UpdateCommentRequest: {
            body: components["schemas"]["CommentBody"];
        };
        UpdateCompanyRequest: {
            description?: components["schemas"]["CompanyDescription"] | null;
            /**
             * Format: int32
             * @description Negative for a basement floor, and never 0.
             */
            floor?: number | null;
            industry?: components["schemas"]["CompanyIndustry"] | null;
            /**
             * Format: uuid
             * @description Null removes the logo.
             */
            logoImageId?: string | null;
            name?: components["schemas"]["CompanyName"] | null;
            unitNumber?: components["schemas"]["CompanyUnitNumber"] | null;
        };
        UpdateListingRequest: {
            category?: components["schemas"]["ListingCategory"] | null;
            description?: components["schemas"]["ListingDescription"] | null;
            /**
             * Format: uuid
             * @description Null removes the image.
             */
            imageId?: string | null;
            priceText?: components["schemas"]["ListingPriceText"] | null;
            title?: components["schemas"]["ListingTitle"] | null;
        };
        UpdateMembershipRequest: {
            /** Format: uuid */
            companyId?: string | null;
            companyName?: components["schemas"]["CompanyName"] | null;
            /** @description The member's records in the register. Several are merged into one, and none unlinks. */
            ownerIds?: string[] | null;
            role?: components["schemas"]["Role"] | null;
            status?: components["schemas"]["MembershipStatus"] | null;
        };
        /** @description An absent field keeps its value. */
        UpdateNoticeRequest: {
            body?: components["schemas"]["NoticeBody"] | null;
            eventEnd?: components["schemas"]["InputInstant"] | null;
            eventStart?: components["schemas"]["InputInstant"] | null;
            images?: string[] | null;
            /** @description Pushes a published notice again and marks it unread for everyone. */
            notifyAgain?: boolean | null;
            pinned?: boolean | null;
            status?: components["schemas"]["NoticeStatus"] | null;
            title?: components["schemas"]["NoticeTitle"] | null;
            type?: components["schemas"]["NoticeType"] | null;
        };
        UpdateOwnerRequest: {
            /**
             * Format: uuid
             * @description Null unlinks the account.
             */
            membershipId?: string | null;
            /** @description Other records of the same person. Their units and account move to this record. */
            mergedOwnerIds?: string[] | null;
            name?: components["schemas"]["OwnerName"] | null;
        };
        UpdatePostRequest: {
            body?: components["schemas"]["PostBody"] | null;
            /** @description The author only. Replaces the post's images. */
            images?: string[] | null;
            status?: components["schemas"]["ContentStatus"] | null;
        };
        UpdateUnitRequest: {
            /** Format: double */
            exclusiveArea?: number | null;
            /** Format: int32 */
            floor?: number | null;
            number?: components["schemas"]["UnitNumber"] | null;
            /** @description Replaces all of the unit's ownerships. */
            ownerships?: components["schemas"]["OwnershipInput"][] | null;
            wing?: components["schemas"]["UnitWing"] | null;
        };
        UploadImageRequest: {
            /**
             * Format: binary
             * @description JPEG, PNG or WebP, at most 10 MB.
             */
            file: string;
        };
        UploadedImage: {
            /** Format: uuid */
            id: string;
        };
        User: {
            email: string;
            /** Format: uuid */
            id: string;
            /** @description Language of the user's emails. */
            language: components["schemas"]["Language"];
            name: string;
            notifyMessages: boolean;
            notifyNotices: boolean;
            notifyVotes: boolean;
        };
        Vote: {
            /** Format: uuid */
            buildingId: string;
            /**
             * Format: date-time
             * @description When the vote was closed or cancelled.
             */
            closedAt: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            deadline: string;
            description: string;
            /** @description Empty unless the caller is a manager. */
            exclusions: components["schemas"]["VoteExclusion"][];
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["VoteKind"];
            myBallot: components["schemas"]["Ballot"] | null;
            myEligibility: components["schemas"]["VoteEligibility"];
            myExclusionReason: string | null;
            /** @description The units behind `myVotingPower`. */
            myHoldings: components["schemas"]["Holding"][];
            /**
             * Format: int32
             * @description How many owners the caller's ballot counts as.
             */
            myOwnerCount: number;
            /**
             * Format: double
             * @description In m², rounded to four decimals.
             */
            myVotingPower: number;
            /** Format: double */
            myVotingPowerPct: number;
            /** Format: date-time */
            openedAt: string | null;
            /** @description For, Against and Abstain, in this order, in a resolution. */
            options: components["schemas"]["VoteOption"][];
            participation: components["schemas"]["Participation"] | null;
            rule: components["schemas"]["ResolutionRule"] | null;
            showLiveTally: boolean;
            status: components["schemas"]["VoteStatus"];
            tally: components["schemas"]["Tally"] | null;
            /**
             * Format: double
             * @description Null in a resolution.
             */
            thresholdPct: number | null;
            title: string;
        };
        VoteDescription: string;
        /**
         * @description Whether the caller is in the electorate, or why not.
         * @enum {string}
         */
        VoteEligibility: "eligible" | "notOwner" | "excluded" | "represented" | "noRepresentative" | "alreadyCast";
        VoteExclusion: {
            /** Format: uuid */
            ownerId: string;
            ownerName: string;
            reason: string;
        };
        VoteExclusionRequest: {
            /** Format: uuid */
            ownerId: string;
            reason: components["schemas"]["ExclusionReason"];
        };
        /** @enum {string} */
        VoteKind: "area" | "resolution";
        VoteOption: {
            /** Format: uuid */
            id: string;
            label: string;
        };
        VoteOptionLabel: string;
        VoteOptionRequest: {
            label: components["schemas"]["VoteOptionLabel"];
        };
        /** @enum {string} */
        VoteOutcome: "adopted" | "belowThreshold" | "tie" | "noBallots";
        /** @description Payload of the socket event `vote:progress`. */
        VoteProgress: {
            /** Format: uuid */
            buildingId: string;
            participation: components["schemas"]["Participation"];
            tally: components["schemas"]["Tally"] | null;
            /** Format: uuid */
            voteId: string;
        };
        VoteReminder: {
            /** @description Owners with an account who have not voted, including any who turned vote notifications off. */
            recipientCount: number;
        };
        VoteRequest: {
            deadline: components["schemas"]["InputInstant"];
            description?: components["schemas"]["VoteDescription"] | null;
            /** @description Allowed for a resolution only. */
            exclusions?: components["schemas"]["VoteExclusionRequest"][];
            kind?: components["schemas"]["VoteKind"] | null;
            /** @description 2 to 10 distinct labels. Ignored for a resolution. */
            options?: components["schemas"]["VoteOptionRequest"][];
            rule?: components["schemas"]["ResolutionRule"] | null;
            showLiveTally?: boolean | null;
            status: components["schemas"]["RequestedVoteStatus"];
            /**
             * Format: double
             * @description Above 0 and at most 100, with at most two decimals. Defaults to 50. Ignored for a resolution.
             */
            thresholdPct?: number | null;
            title: components["schemas"]["VoteTitle"];
        };
        /** @enum {string} */
        VoteStatus: "draft" | "open" | "closed" | "cancelled";
        VoteTitle: string;
        Voter: {
            hasAccount: boolean;
            hasVoted: boolean;
            /**
             * Format: uuid
             * @description Photo of a paper or proxy form.
             */
            imageId: string | null;
            method: components["schemas"]["BallotMethod"] | null;
            name: string;
            /**
             * Format: uuid
             * @description Given for a closed resolution, and for a ballot that a manager recorded. Never for an area vote.
             */
            optionId: string | null;
            /** Format: uuid */
            ownerId: string;
            unitLabels: string[];
            /** Format: double */
            votingPower: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    ask_assistant: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AskAssistantRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssistantAnswer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    log_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    confirm_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_up: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_building: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Building"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_building: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateBuildingRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Building"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_assistant_turns: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssistantHistory"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_audit_entries: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AuditLogEntry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    block_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    unblock_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_calendar_items: {
        parameters: {
            query: {
                /** @description First date, in the building's time zone. */
                from: string;
                /** @description Last date, inclusive. */
                to: string;
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CalendarItem"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_calendar_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewCalendarEvent"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarItem"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_calendar_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarItem"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_calendar_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_calendar_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CalendarEventUpdate"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarItem"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_comment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_comment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateCommentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_companies: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                search?: components["schemas"]["SearchText"];
                /** @description Matches the whole industry, in any letter case. */
                industry?: components["schemas"]["CompanyIndustry"];
                floor?: number;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CountedPage_Company"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_company: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateCompanyRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_company: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    move_out_company: {
        parameters: {
            query?: {
                /** @description Also removes the company's tenant members from the building. Owners and managers stay. */
                removeMembers?: boolean;
            };
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_company: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateCompanyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_company_filters: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyFilters"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_conversations: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Conversation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    start_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StartConversationRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    count_unread_messages: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadMessageCount"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_messages: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                /** @description Only messages with a greater sequence, for catching up. */
                afterSequence?: number;
                /** @description Only messages with a smaller sequence, for loading history. `cursor` overrides it. */
                beforeSequence?: number;
            };
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Message"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    send_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendMessageRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    mark_messages_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MarkMessagesReadRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    preview_electorate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ElectoratePreviewRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ElectoratePreview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_home: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Home"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_image: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadImageRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedImage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_image: {
        parameters: {
            query?: {
                /** @description `full` by default. */
                size?: "thumbnail" | "full";
            };
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    rotate_join_code: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Building"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_listing_filters: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingFilters"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_listings: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                search?: components["schemas"]["SearchText"];
                category?: components["schemas"]["ListingCategory"];
                companyId?: string;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CountedPage_Listing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_listing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateListingRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_listing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_listing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_listing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateListingRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_directory_members: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                /** @description Part of a member's name or of their company's name. */
                search?: components["schemas"]["SearchText"];
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CountedPage_DirectoryMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    review_memberships: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewMembershipsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MembershipReview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_memberships: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                status?: components["schemas"]["MembershipStatus"];
                role?: components["schemas"]["Role"];
                /** @description Part of a name, an email address or a company name. */
                search?: components["schemas"]["SearchText"];
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Membership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_membership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_membership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateMembershipRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_moderation_decision: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ModerationDecisionRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_own_units: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnUnits"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_notices: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                type?: components["schemas"]["NoticeType"];
                /** @description `published` by default. Only managers list drafts. */
                status?: components["schemas"]["NoticeStatus"];
                search?: components["schemas"]["SearchText"];
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Notice"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_notice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateNoticeRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_unread_notice_count: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadNoticeCount"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_notice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_notice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_notice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateNoticeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Notice"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    mark_notice_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_notice_readership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoticeReadership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_owners: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                /** @description Part of a name, or a whole unit number. */
                search?: components["schemas"]["SearchText"];
                hasAccount?: boolean;
                /** @description Whether another record has the same name. */
                hasDuplicateName?: boolean;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Owner"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_owner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateOwnerRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Owner"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_owner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Owner"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_owner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateOwnerRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Owner"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_posts: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                search?: components["schemas"]["SearchText"];
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreatePostRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdatePostRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_comments: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Comment"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_comment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateCommentRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_moderation_cases: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                /** @description Defaults to `open`. */
                status?: components["schemas"]["CaseStatus"];
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CountedPage_ModerationCase"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReportRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    import_units: {
        parameters: {
            query?: {
                /** @description Reports what would change, and changes nothing. */
                dryRun?: boolean;
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["RegisterUpload"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnitImport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_units: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                /** @description Part of a unit number or of an owner's name. */
                search?: components["schemas"]["SearchText"];
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Unit"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_unit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateUnitRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Unit"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_unit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Unit"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_unit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_unit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateUnitRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Unit"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    replace_ownerships: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReplaceOwnershipsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Unit"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_votes: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                status?: "open" | "closed" | "draft";
            };
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Vote"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoteRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vote"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vote"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    replace_draft_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoteRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vote"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_draft_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    cast_ballot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CastBallotRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ballot"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ballot"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    cancel_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vote"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    close_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vote"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    record_ballot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordBallotRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ballot"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ballot"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    send_vote_reminder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoteReminder"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    request_vote_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_voters: {
        parameters: {
            query?: {
                /** @description `nextCursor` of the previous page. */
                cursor?: string;
                limit?: number;
                hasVoted?: boolean;
                /** @description Matches part of a name or unit number. */
                search?: components["schemas"]["SearchText"];
            };
            header?: never;
            path: {
                buildingId: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Voter"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    register_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegisterDeviceRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ready */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateAccountRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    join_building: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinBuildingRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_sessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ActiveSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    end_other_sessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EndOtherSessionsRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_push_target: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                type: components["schemas"]["PushType"];
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushTarget"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
