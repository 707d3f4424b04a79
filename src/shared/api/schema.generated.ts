// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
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
            /** Format: uuid */
            id: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["MembershipStatus"];
        };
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
        ChangePasswordRequest: {
            currentPassword: components["schemas"]["Password"];
            newPassword: components["schemas"]["NewPassword"];
        };
        CompanyName: string;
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
        Email: string;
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
        JoinBuildingRequest: {
            companyName?: components["schemas"]["CompanyName"] | null;
            joinCode: components["schemas"]["JoinCode"];
        };
        JoinCode: string;
        /** @enum {string} */
        Language: "en" | "ko";
        LoginRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["Password"];
        };
        MarkMessagesReadRequest: {
            /** Format: uuid */
            upToMessageId: string;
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
        RegisterDeviceRequest: {
            platform: components["schemas"]["DevicePlatform"];
            token: components["schemas"]["DeviceToken"];
        };
        ResetCode: string;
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
        UnreadMessageCount: {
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
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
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
